import type { SkillField } from '@/types/keyword.types';

export const softwareEngineering: SkillField = {
  tool: `
    Python, Java, JavaScript|!JS|ECMAScript, TypeScript, C, C++|~cpp, C#|~csharp, Go|Golang, !Rust
    !Ruby, PHP, !Swift, Kotlin, Scala, Perl, Objective-C, !Dart, !Elixir, Erlang, Haskell, Clojure
    F#, OCaml, Lua, !Julia, !Groovy, COBOL, Fortran, Visual Basic, VB.NET, assembly language
    Solidity, !Zig, Delphi, !Lisp, Prolog, ABAP, !Apex, !Bash, PowerShell, HTML|HTML5, CSS|CSS3
    Sass|SCSS, Tailwind CSS|Tailwind, !Bootstrap, Material UI|MUI, styled-components
    !React|React.js|~React JS, React Native, Angular|~Angular JS, Vue.js|Vue|~Vue JS, Svelte
    SvelteKit, Next.js|~Next JS, Nuxt|Nuxt.js, !Remix, !Gatsby, !Astro, Ember.js|!Ember, Backbone.js
    jQuery, Redux, MobX, Zustand, RxJS, NgRx, React Query|TanStack Query, Node.js|!Node|~Node JS
    Express.js|!Express|~Express JS, NestJS, Fastify, Deno, Django, !Flask, FastAPI, !Celery
    SQLAlchemy, Pydantic, Ruby on Rails|!Rails, Sidekiq, Laravel, Symfony, CodeIgniter
    !Spring|Spring Framework, Spring Boot, Spring Security, Spring Cloud, !Hibernate, JPA
    Java EE|J2EE|Jakarta EE, JVM, JDBC, JSP, Quarkus, Micronaut, Akka, .NET|~dotnet|.NET Framework
    .NET Core, ASP.NET|ASP.NET Core, Entity Framework, Blazor, LINQ, WPF, WinForms, Xamarin, !MAUI
    !Flutter, !Ionic, !Electron, !Expo, SwiftUI, UIKit, Core Data, Jetpack Compose, Android SDK
    Android Studio, Xcode, CocoaPods, Fastlane, iOS, Android, GraphQL, Apollo GraphQL
    REST APIs|!REST|RESTful APIs|RESTful|RESTful services|RESTful web services
    APIs|application programming interfaces, gRPC, !SOAP, WebSockets, WebRTC, WebAssembly|Wasm
    WebGL, Three.js, D3.js|D3, JSON, XML, YAML, XSLT, Protocol Buffers|Protobuf, OpenAPI|!Swagger
    !Postman, OAuth|OAuth2|OAuth 2.0, OpenID Connect|OIDC, JWT, Webpack, Vite, !Babel, ESLint, npm
    !Yarn, Storybook, !Maven, Gradle, CMake, Bazel, Git, GitHub, GitLab, Bitbucket, !Subversion|SVN
    Perforce, Visual Studio, VS Code|Visual Studio Code, IntelliJ|IntelliJ IDEA, !Eclipse
    GitHub Copilot, !Cursor, Claude Code, Qt, STL, CUDA, OpenMP, MPI, LLVM, GDB
    PostgreSQL|~postgres, MySQL, MariaDB, SQLite
    SQL Server|Microsoft SQL Server|MS SQL|MSSQL|MS SQL Server, Oracle Database|Oracle DB
    MongoDB|~mongo, Redis, Memcached, !Cassandra|Apache Cassandra, DynamoDB|Amazon DynamoDB
    Couchbase, CouchDB, CockroachDB, Neo4j, Elasticsearch|~Elastic Search, OpenSearch, Solr, Db2
    Cosmos DB, Firebase, Firestore, Supabase, !Prisma, NoSQL|NoSQL databases
    relational databases|RDBMS, graph databases, ORM, Kafka|Apache Kafka, RabbitMQ, ActiveMQ
    !Temporal, message queues|message brokers, WordPress, Drupal, Joomla, !Contentful, Sitecore
    Adobe Experience Manager|AEM, Webflow, Wix, Squarespace, CMS|content management systems, Twilio
    !Stripe, Auth0, MuleSoft, Boomi, OutSystems, Mendix, Appian, Pega, UiPath, Automation Anywhere
    Blue Prism, SDKs, Ethereum, smart contracts, LaunchDarkly, Preact, SolidJS, Alpine.js, htmx
    Chakra UI, Ant Design, shadcn/ui, Radix UI, PostCSS, CSS Modules, Flexbox, CSS Grid, !Ajax, !DOM
    Chrome DevTools, !Lighthouse, esbuild, !Rollup, Turborepo, Nx, pnpm, tRPC, Zod, Socket.IO
    !Mongoose, Sequelize, TypeORM, Drizzle ORM, !Koa, Hasura, Strapi, Sanity CMS, headless CMS
    Shopify Liquid, Phoenix Framework, Tokio, asyncio, Gunicorn, Jinja, Beautiful Soup, Scrapy
    !Struts, Spring MVC, Spring Batch, MyBatis, Liquibase, Flyway, JBoss, JMS, IBM MQ, Apache Camel
    Apigee, Kong Gateway, NATS, ZeroMQ, Apache Pulsar, ScyllaDB, InfluxDB, TimescaleDB, PostGIS
    Cloud Spanner, Bigtable, Sybase, Oracle RAC, GoldenGate, RMAN, WCF, SignalR, !Dapper, NuGet
    Razor Pages, Kotlin Multiplatform, Kotlin coroutines|coroutines, RxJava, RxSwift, Dagger Hilt
    TestFlight, App Store Connect, Google Play Console, Crashlytics, !Cordova, !Tauri, Valgrind
    !Clang, GCC, Win32, POSIX, FFmpeg, GStreamer, JCL, CICS, VSAM, z/OS, RPG IV
    Lightning Web Components|LWC, Visualforce, SOQL, SuiteScript, SAP Fiori|Fiori, Hardhat, !Solana
    regular expressions|regex, monorepos, webhooks, Camunda, Algolia, Mapbox, Highcharts, Chart.js
    Plaid
  `,
  method: `
    ?software development, ?software engineering, web development
    front-end development|front-end|frontend development|frontend
    back-end development|back-end|backend development|backend, full-stack development|full-stack
    mobile development|mobile app development|mobile application development, iOS development
    Android development, application development, API design, API development, API integration
    system design, software design, software architecture, system architecture
    solution architecture, enterprise architecture, object-oriented programming|OOP|~object-oriented
    object-oriented design, functional programming, reactive programming, asynchronous programming
    domain-driven design|DDD, test-driven development|TDD, behavior-driven development|BDD
    pair programming, code review, debugging, refactoring, version control|source control, scripting
    shell scripting, ?programming, ?coding, performance optimization, performance tuning
    query optimization, database design, schema design, database administration, database management
    responsive design|responsive web design, state management, server-side rendering|SSR, caching
    multithreading|multi-threading, system integration, technical documentation
    technical leadership, feature flags, dependency injection, internationalization|i18n
    localization, robotic process automation|RPA, secure coding, release management
    cross-platform development, embedded development, systems programming, network programming
    parallel programming|parallel computing, concurrent programming, kernel development
    UI development, component development, database development, database optimization
    database migration, data replication, sharding, ?indexing, ?profiling, code optimization
    legacy modernization|application modernization, production support, technical design
    build automation, deployment automation, trunk-based development, extreme programming
    payment integration, third-party integrations, ?integrations, rate limiting, push notifications
  `,
  domain: `
    data structures, algorithms, design patterns, distributed systems
    microservices|microservice architecture|microservices architecture
    event-driven architecture|~event-driven, service-oriented architecture|SOA, serverless
    concurrency, ?scalability, high availability, fault tolerance
    SDLC|software development life cycle|software development lifecycle, SOLID principles|!SOLID
    MVC, MVVM, CQRS, event sourcing, clean architecture, web services, ?web applications
    single-page applications, progressive web apps|PWA, micro frontends, web components
    web performance, Core Web Vitals, accessibility|web accessibility|a11y, WCAG, !ARIA
    ?open source, compilers, ?operating systems, memory management, low latency
    high-performance computing|HPC, blockchain, Web3, DeFi, cryptocurrency|?crypto, ?authentication
    stored procedures, HTTP, low-code, mainframe, ?computer science, ?code quality, ?clean code
    ?coding standards, technical debt, component libraries, cross-browser compatibility
    semantic HTML, multi-tenancy|~multi-tenant, real-time systems, distributed computing
    distributed databases, hexagonal architecture, publish-subscribe, middleware
    developer experience, developer tools|developer tooling, developer relations|DevRel
    build systems, Linux kernel, file systems, garbage collection, consensus algorithms, Jamstack
    MERN stack|MERN, LAMP stack, app store deployment
  `,
  credential: `
    Oracle Certified Professional, Salesforce Platform Developer
  `,
};
