import type { SkillField } from '@/types/keyword.types';

export const cloudInfrastructure: SkillField = {
  tool: `
    AWS|Amazon Web Services, Azure|Microsoft Azure, GCP|Google Cloud|Google Cloud Platform
    Oracle Cloud|OCI, DigitalOcean, Heroku, Vercel, Netlify, Cloudflare, Akamai
    EC2|Amazon EC2|AWS EC2, S3|Amazon S3|AWS S3, AWS Lambda|!Lambda, ECS|Amazon ECS, EKS|Amazon EKS
    Fargate, RDS|Amazon RDS, Amazon Aurora, SQS, SNS, Kinesis, CloudFront, CloudWatch
    CloudFormation|AWS CloudFormation, AWS CDK|CDK, Route 53, API Gateway, Step Functions
    EventBridge, VPC, AKS|Azure Kubernetes Service, Azure DevOps, Azure Functions
    GKE|Google Kubernetes Engine, Cloud Run, Pub/Sub, Docker, Kubernetes|~k8s, !Helm, Kustomize
    OpenShift, !Rancher, Podman, Istio, Linkerd, !Envoy, service mesh, Terraform, Terragrunt
    OpenTofu, Pulumi, !Bicep, ARM templates, Ansible, !Puppet, SaltStack, !Packer, !Vagrant
    HashiCorp Vault|!Vault, !Consul, Crossplane, Jenkins, GitHub Actions, GitLab CI|GitLab CI/CD
    CircleCI, Travis CI, TeamCity, Buildkite, Argo CD, !Flux, Spinnaker, Octopus Deploy, Artifactory
    SonarQube, Prometheus, Grafana, Datadog, New Relic, Splunk, Dynatrace, AppDynamics
    ELK Stack|!ELK|Elastic Stack, Kibana, Logstash, Fluentd, !Loki, !Jaeger, OpenTelemetry, !Sentry
    PagerDuty, Opsgenie, Nagios, Zabbix, Nginx, Apache HTTP Server, Tomcat, HAProxy, IIS, WebLogic
    WebSphere, Linux, Unix, Ubuntu, Debian, Red Hat|RHEL|Red Hat Enterprise Linux, CentOS, Solaris
    AIX, OpenStack, Ceph, KVM, load balancers|load balancing, CDN|content delivery networks, eBPF
    AWS IAM, AWS CloudTrail|CloudTrail, AWS Cognito|Cognito, Amazon EMR|AWS EMR, Elastic Beanstalk
    ElastiCache, GuardDuty, AWS Control Tower, AWS Organizations, CodePipeline, Azure Monitor
    Azure SQL, Azure App Service, Azure Service Bus, Logic Apps, Azure Key Vault, Azure Data Lake
    Azure Virtual Desktop, Cloud Functions, Cloud SQL, Cloud Composer, Docker Compose, Docker Swarm
    Karpenter, Cilium, !Calico, Traefik, Tekton, !Backstage, !Harness, !Bamboo, !Thanos, !Honeycomb
    Sumo Logic, Graylog, Open Policy Agent, systemd, Slurm, SUSE, Serverless Framework
  `,
  method: `
    DevOps, DevSecOps, GitOps, FinOps
    CI/CD|CI/CD pipelines|continuous integration/continuous deployment|continuous integration/continuous delivery|continuous integration and continuous deployment|continuous integration and continuous delivery|continuous integration and deployment
    continuous integration, continuous delivery|continuous deployment, infrastructure as code|IaC
    configuration management, containerization, container orchestration
    site reliability engineering|SRE, platform engineering, cloud migration, cloud architecture
    ?monitoring, ?alerting, ?logging, distributed tracing, incident management, incident response
    disaster recovery, chaos engineering, cost optimization, infrastructure automation
    secrets management, autoscaling, postmortems, capacity management, infrastructure management
    server administration, Linux administration, cloud operations, cloud engineering
    release engineering, blue-green deployments, canary deployments|canary releases
    application performance monitoring|APM, log management, ?on-call
  `,
  domain: `
    cloud computing, cloud infrastructure, ?cloud platforms|?cloud services|?cloud technologies
    cloud-native, hybrid cloud, multi-cloud, observability, SLOs|service level objectives, SLIs
    IaaS, PaaS, ?containers, runbooks, error budgets, landing zones, bare metal, edge computing
    virtual machines|VMs, object storage, cloud networking, public cloud, private cloud
    on-premises|~on-prem
  `,
  credential: `
    AWS Certified Solutions Architect|AWS Solutions Architect, AWS Certified Developer
    AWS Cloud Practitioner, Azure Administrator|AZ-104, Azure Fundamentals|AZ-900
    CKA|Certified Kubernetes Administrator, CKAD, RHCE, RHCSA
  `,
};
