export const technologyRoles = `
Software Engineer|Software Developer|Programmer|SWE|Software Development Engineer|Application Developer|Developer: Git, SQL, APIs, unit testing, code review, CI/CD, Agile, debugging, system design
Frontend Developer|Frontend Engineer|Front End Developer|Front End Engineer|UI Developer|React Developer: JavaScript, TypeScript, React, HTML, CSS, Git, responsive design, accessibility, REST APIs
Backend Developer|Backend Engineer|Back End Developer|Back End Engineer: SQL, REST APIs, microservices, Docker, AWS, PostgreSQL, unit testing, Git, system design
Full Stack Developer|Full Stack Engineer: JavaScript, TypeScript, React, Node.js, SQL, REST APIs, Git, AWS, CI/CD
Web Developer: HTML, CSS, JavaScript, responsive design, Git, WordPress, SEO, accessibility
Mobile Developer|Mobile Engineer|React Native Developer: iOS, Android, React Native, Swift, Kotlin, REST APIs, Git, unit testing
iOS Developer|iOS Engineer: Swift, SwiftUI, UIKit, Xcode, Core Data, REST APIs, Git, XCTest
Android Developer|Android Engineer: Kotlin, Java, Jetpack Compose, Android SDK, MVVM, Gradle, REST APIs, Git
Java Developer|Java Engineer: Java, Spring Boot, Hibernate, SQL, Maven, JUnit, REST APIs, microservices
Python Developer|Python Engineer: Python, Django, Flask, SQL, pytest, REST APIs, Docker, Git
.NET Developer|C# Developer: C#, .NET, ASP.NET, Entity Framework, SQL Server, Azure, REST APIs, Git
PHP Developer: PHP, Laravel, MySQL, JavaScript, HTML, REST APIs, Git, PHPUnit
Game Developer|Game Programmer: C++, C#, Unity, Unreal Engine, gameplay programming, debugging, performance optimization, Git
Game Designer|Level Designer: game design, level design, prototyping, playtesting, game balancing, Unity, Unreal Engine, scripting
Embedded Engineer|Embedded Software Engineer|Firmware Engineer: C, C++, RTOS, microcontrollers, I2C, SPI, UART, debugging, embedded Linux
Blockchain Developer: Solidity, Ethereum, smart contracts, Web3, cryptography, TypeScript, Rust, Git
Salesforce Developer: Salesforce, Apex, Lightning Web Components, SOQL, Visualforce, REST APIs, JavaScript, Git
Salesforce Administrator|CRM Administrator: Salesforce, Sales Cloud, workflow automation, dashboards, data migration, user training, data quality, requirements gathering
Engineering Manager|Head of Engineering|Director of Engineering: people management, technical leadership, system design, Agile, hiring, mentoring, roadmaps, stakeholder management
Chief Technology Officer|CTO: technical leadership, software architecture, strategic planning, budget management, hiring, cloud computing, cybersecurity, product strategy
Software Architect|Technical Architect|Application Architect|Java Architect|Systems Architect: software architecture, system design, microservices, distributed systems, API design, design patterns, cloud architecture, technical leadership
Solutions Architect|Enterprise Architect|IT Architect|Infrastructure Architect: solution architecture, AWS, Azure, system integration, APIs, requirements gathering, stakeholder management, cloud migration
DevOps Engineer: CI/CD, Docker, Kubernetes, Terraform, AWS, Linux, Python, Bash, monitoring
Site Reliability Engineer|SRE: Kubernetes, Linux, Terraform, Prometheus, incident response, SLOs, observability, Python
Cloud Engineer|Cloud Architect: AWS, Azure, Terraform, Kubernetes, networking, cloud security, Linux, cloud migration
Platform Engineer|Infrastructure Engineer: Kubernetes, Terraform, CI/CD, AWS, Linux, Helm, observability, infrastructure as code
QA Engineer|Test Engineer|Software Tester|QA Analyst|QA Tester: test planning, test cases, regression testing, test automation, API testing, Jira, SQL, defect tracking
Test Automation Engineer|SDET: test automation, Selenium, Playwright, API testing, CI/CD, Java, Python, Git
Data Analyst|Reporting Analyst|Insights Analyst: SQL, Excel, Python, Tableau, Power BI, data analysis, data visualization, dashboards, statistics, data cleaning
Data Scientist: Python, SQL, machine learning, statistics, pandas, scikit-learn, A/B testing, data visualization, predictive modeling
Data Engineer: SQL, Python, ETL, Spark, Airflow, data warehousing, data modeling, data pipelines, AWS
Analytics Engineer: SQL, dbt, data modeling, Snowflake, Looker, Git, data quality, Python
Business Intelligence Analyst|BI Analyst|BI Developer|Business Intelligence Developer: SQL, Power BI, Tableau, DAX, ETL, data modeling, dashboards, KPIs
Data Architect: data architecture, data modeling, data warehousing, data governance, SQL, ETL, data lakes, master data management
Machine Learning Engineer|ML Engineer: Python, PyTorch, TensorFlow, machine learning, deep learning, MLOps, model deployment, SQL
AI Engineer: Python, large language models, retrieval-augmented generation, prompt engineering, vector databases, PyTorch, model evaluation, APIs
Statistician|Biostatistician: R, SAS, statistical analysis, regression analysis, experimental design, hypothesis testing, survival analysis, data visualization
Database Administrator|DBA: SQL, SQL Server, PostgreSQL, performance tuning, backup and recovery, high availability, database design, data replication
Systems Administrator|Sysadmin|IT Administrator|Server Administrator|Linux Administrator: Windows Server, Linux, Active Directory, VMware, PowerShell, patch management, backup and recovery, DNS
Network Engineer|Network Administrator|Network Architect: TCP/IP, BGP, OSPF, Cisco, firewalls, VPN, VLANs, network monitoring, CCNA
IT Support Specialist|IT Support|Help Desk Technician|Service Desk Analyst|IT Technician|Desktop Support: technical support, troubleshooting, Windows, Active Directory, Microsoft 365, ticketing systems, networking, customer service
IT Manager|IT Director|Chief Information Officer: IT operations, IT infrastructure, ITIL, vendor management, budget management, cybersecurity, disaster recovery, project management
Technical Support Engineer|Support Engineer: technical support, troubleshooting, SQL, APIs, Linux, log analysis, ticketing systems, root cause analysis
Security Analyst|Cybersecurity Analyst|SOC Analyst|Information Security Analyst: SIEM, incident response, vulnerability management, threat intelligence, EDR, firewalls, NIST, log analysis
Security Engineer|Cybersecurity Engineer|Security Architect: cloud security, application security, threat modeling, IAM, SIEM, Python, encryption, vulnerability management
Penetration Tester|Ethical Hacker: penetration testing, Burp Suite, Metasploit, Nmap, OWASP, Python, report writing, OSCP
Chief Information Security Officer|CISO|Information Security Manager: information security, risk management, ISO 27001, SOC 2, incident response, security architecture, GRC, CISSP
Systems Analyst: systems analysis, requirements gathering, SQL, UML, system integration, user acceptance testing, technical documentation, SDLC
SAP Consultant|ERP Consultant: SAP, ERP implementation, requirements gathering, gap analysis, data migration, system configuration, user acceptance testing, user training
Telecommunications Technician|Fiber Technician|Cable Technician: fiber optics, fiber splicing, cable installation, OTDR, structured cabling, troubleshooting, hand tools, customer service
Product Manager|Head of Product: product strategy, product roadmaps, user research, Agile, A/B testing, stakeholder management, data analysis, go-to-market strategy
Product Owner: backlog management, user stories, acceptance criteria, Scrum, sprint planning, Jira, stakeholder management, product roadmaps
Scrum Master|Agile Coach: Scrum, Kanban, sprint planning, retrospectives, Jira, facilitation, coaching, SAFe
Technical Program Manager: program management, Agile, risk management, dependency management, SDLC, stakeholder management, Jira, roadmaps
Technical Writer: technical writing, API documentation, editing, style guides, Markdown, Git, Confluence, information architecture
`;
