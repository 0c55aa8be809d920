import type { SkillField } from '@/types/keyword.types';

export const cybersecurity: SkillField = {
  tool: `
    SIEM, !SOAR, EDR|endpoint detection and response, XDR, DLP|data loss prevention
    IDS/IPS|intrusion detection|!IDS, WAF|web application firewall, CASB, CSPM, firewalls, antivirus
    CrowdStrike, SentinelOne, Carbon Black, Microsoft Defender, Microsoft Sentinel|Azure Sentinel
    QRadar, ArcSight, LogRhythm, Nessus, !Tenable, Qualys, Rapid7, Burp Suite, Metasploit, Nmap
    Wireshark, Kali Linux, Cobalt Strike, Ghidra, IDA Pro, !Snort, Suricata, YARA, EnCase, Snyk
    Veracode, Checkmarx, !Wiz, Prisma Cloud, Zscaler, Proofpoint, Mimecast, CyberArk, SailPoint
    Okta, Ping Identity, Vanta, Drata, RSA Archer, OneTrust, Cortex XSOAR, Netskope, Darktrace
    Tanium, Sophos, Trellix, KnowBe4, BeyondTrust, Varonis, Semgrep, Trivy, OWASP ZAP, Zeek
    !Volatility, Cellebrite, BloodHound, BitLocker, Duo Security, hardware security modules|HSMs
    SASE
  `,
  method: `
    penetration testing|pen testing|pentesting, ethical hacking, red teaming|red team
    threat modeling|threat models, threat hunting, threat intelligence, threat detection
    detection engineering, vulnerability management, vulnerability assessment|vulnerability analysis
    vulnerability scanning, malware analysis, reverse engineering, digital forensics|forensics
    log analysis, security monitoring, security operations, security audits, security assessments
    security awareness training|security awareness, security architecture
    identity and access management|IAM|identity management, privileged access management|!PAM
    access control, patch management|patching, system hardening, encryption, SAST, DAST
    third-party risk management|vendor risk management, OSINT, security engineering
    security incident response, alert triage, threat analysis, attack surface management
    purple teaming, blue teaming, fuzzing, exploit development, social engineering
    phishing simulations, tabletop exercises, secure code review, software composition analysis
    key management, certificate management, identity governance, access reviews
    network segmentation, packet analysis, data classification, IT audit, security compliance
    vulnerability remediation
  `,
  domain: `
    cybersecurity|cyber security, information security|InfoSec, network security
    application security|AppSec, cloud security, endpoint security, data security, email security
    cryptography, PKI|public key infrastructure, TLS|SSL|SSL/TLS, zero trust, SSO|single sign-on
    MFA|multi-factor authentication, SAML, RBAC|role-based access control, Kerberos
    OWASP|OWASP Top 10, MITRE ATT&CK, NIST, NIST CSF|NIST Cybersecurity Framework
    NIST 800-53|NIST SP 800-53, NIST 800-171, Risk Management Framework|RMF, ISO 27001
    SOC 2|SOC2 Type II, SOC 1, PCI DSS|PCI|PCI compliance, FedRAMP, FISMA, CMMC, HITRUST
    CIS Controls|CIS Benchmarks, STIGs, COBIT, GRC, Cyber Essentials, NIS2, phishing
    security operations center|!SOC, security controls, container security, API security
    product security, infrastructure security, OT security, supply chain security, security policies
    security frameworks, least privilege, indicators of compromise|IOCs, ransomware, DDoS, CVSS
    SBOM, SCIM, ITGC|IT general controls, FIPS 140, IEC 62443, DORA regulation
    authority to operate|ATO, bug bounty
  `,
  credential: `
    CISSP, CISM, CISA|Certified Information Systems Auditor, CRISC, CCSP
    CEH|Certified Ethical Hacker, OSCP, GIAC, GSEC, GCIH, GPEN, Security+|CompTIA Security+, CySA+
    CASP+, SSCP, CIPP, CIPM
  `,
};
