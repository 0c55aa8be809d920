import type { SkillField } from '@/types/keyword.types';

export const informationTechnology: SkillField = {
  tool: `
    !Windows|Microsoft Windows|Windows 10|Windows 11, Windows Server, macOS|Mac OS|!Mac|OS X
    ChromeOS, Active Directory, Microsoft Entra ID|Entra ID|Azure AD|Azure Active Directory|Entra
    Group Policy|GPOs, Microsoft Exchange|Exchange Online|Exchange Server, Intune|Microsoft Intune
    SCCM|MECM, Windows Autopilot, Jamf|Jamf Pro, Kandji, Workspace ONE, MDM|mobile device management
    VMware, vSphere, ESXi, Hyper-V, Citrix, Nutanix, Proxmox, VDI|virtual desktop infrastructure
    Veeam, Commvault, NetApp, !SAN|storage area networks, !NAS, !RAID, ServiceNow
    Jira Service Management, Freshservice, BMC Remedy, ConnectWise, Autotask, Kaseya, Datto
    ManageEngine, SolarWinds, PRTG, TeamViewer, remote desktop|RDP
    ticketing systems|ticketing software, Cisco, Meraki|Cisco Meraki, !Juniper, Arista, !Aruba
    Palo Alto Networks|Palo Alto firewalls, Fortinet|FortiGate, SonicWall, Check Point, F5, Ubiquiti
    routers, ?switches, ?printers, ?servers, VPN|virtual private networks, VoIP, PBX, Power Apps
    Power Automate, Power Platform, Dynamics 365|Microsoft Dynamics|Microsoft Dynamics 365|D365
    !SAP|SAP ERP, SAP S/4HANA|S/4HANA, SAP HANA, SAP FICO, SAP MM, SAP SD, !Oracle
    Oracle EBS|Oracle E-Business Suite, Oracle Fusion, PeopleSoft, JD Edwards, Epicor, Infor, Odoo
    AS/400|iSeries, audiovisual equipment|AV equipment|audio-visual, video conferencing, WSUS
    Windows Defender, Apple Business Manager, Google Admin, NinjaOne, IT Glue, RMM, Spiceworks
    Ivanti, Lansweeper, LogMeIn, Infoblox, Cisco ISE, Cisco ACI, Cisco Nexus, NetScaler, pfSense
    Pure Storage, Rubrik, Zerto, Dell EMC, wireless access points, patch panels, ?laptops
    ?peripherals, Crestron, Extron, Zoom Rooms, SAP PP, SAP ECC, Acumatica, SYSPRO, IFS ERP
  `,
  method: `
    technical support|tech support, IT support, help desk|service desk, desktop support
    end-user support, remote support, application support, system administration
    network administration, network engineering, network design, network monitoring
    network troubleshooting, hardware troubleshooting, IT asset management
    IT service management|ITSM, problem management, backup and recovery|?backups, user provisioning
    device imaging, endpoint management, software installation, virtualization
    routing and switching, subnetting, structured cabling|cabling, systems analysis
    ERP implementation, digital transformation, business continuity|business continuity planning
    password resets, account provisioning, user account management, license management
    hardware installation, hardware repair|computer repair, software deployment, system upgrades
    system configuration, system implementation, system monitoring, network configuration
    network automation, network management, storage management, rack and stack
    user training|end-user training
    first-line support|1st line support|Tier 1 support|Level 1 support
    second-line support|2nd line support|Tier 2 support|Level 2 support
    third-line support|3rd line support|Tier 3 support, break/fix, service delivery management
  `,
  domain: `
    ITIL, ?networking, TCP/IP, DNS, DHCP, !LAN, !WAN, WLAN, VLANs, SD-WAN, BGP, OSPF, EIGRP, MPLS
    IPv6, IPsec, QoS, SNMP, SMTP, SSH, SFTP|FTP, LDAP, Ethernet, Wi-Fi|wireless networking
    OSI model, data centers, IT infrastructure, IT operations, IT governance, CMDB, TOGAF
    network protocols, network infrastructure, network architecture, ?computer hardware, NAT, VXLAN
    EVPN, HSRP, spanning tree, 802.1X, RADIUS authentication, NFS, iSCSI, Fibre Channel, DMARC
    conditional access, IT security, IT strategy
  `,
  credential: `
    CompTIA A+|A+, Network+|CompTIA Network+, Linux+, CCNA, CCNP, CCIE, JNCIA, MCSE, MCSA, VCP
    CompTIA, Server+, CWNA, PCNSE, Fortinet NSE, HDI certification
    Apple Certified Support Professional, Microsoft Certified
  `,
};
