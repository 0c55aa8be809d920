import type { SkillField } from '@/types/keyword.types';

export const dataAnalytics: SkillField = {
  tool: `
    SQL|Structured Query Language, Python, R, Tableau, Power BI|Microsoft Power BI, Looker, dbt, Snowflake
    Excel|Microsoft Excel, Kubernetes|k8s, Git, Airflow|Apache Airflow, C++, C#, .NET, Node.js, Java, JavaScript`,
  method: `data analysis, data visualization, forecasting, patient care, project management`,
  domain: `HIPAA, statistics`,
  credential: `BLS|Basic Life Support`,
};
