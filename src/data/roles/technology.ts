export const technologyRoles = `
Data Analyst|Reporting Analyst|Insights Analyst|Insight Analyst: SQL, Excel, Python, Tableau, Power BI, data analysis, data visualization, dashboards, statistics, data cleaning
Software Engineer|Software Developer|Programmer|Developer|SWE|Software Development Engineer: Git, SQL, APIs, unit testing, code review, CI/CD, Agile, debugging, system design, data structures
`;
