import type { SkillField } from '@/types/keyword.types';

export const dataAnalytics: SkillField = {
  tool: `
    SQL|Structured Query Language, R, SAS, SPSS|IBM SPSS, Stata, MATLAB, Minitab, JMP, RStudio
    R Shiny, tidyverse, ggplot2, dplyr, pandas, NumPy, SciPy, Polars, Matplotlib, Seaborn, Plotly
    Streamlit, Jupyter|Jupyter notebooks, Tableau, Power BI|Microsoft Power BI, Looker, LookML
    Looker Studio|Google Data Studio, Qlik|Qlik Sense|QlikView, MicroStrategy, !Domo, Sisense
    Metabase, !Superset, ThoughtSpot, QuickSight, Spotfire, Cognos, Business Objects
    Crystal Reports, SSRS, SSIS, SSAS, DAX, Power Query, Power Pivot, Alteryx, KNIME, T-SQL, PL/SQL
    !Snowflake, BigQuery|Google BigQuery, Redshift|Amazon Redshift|AWS Redshift, Databricks
    Azure Synapse|!Synapse, Microsoft Fabric, Azure Data Factory|ADF, Teradata, ClickHouse, DuckDB
    Trino, !Presto, Amazon Athena|AWS Athena, AWS Glue|!Glue, dbt, !Airflow|Apache Airflow, Dagster
    !Prefect, Fivetran, Airbyte, Matillion, Informatica, Talend, NiFi, !Spark|Apache Spark, PySpark
    Spark SQL, Hadoop, !Hive, HBase, HDFS, Flink|Apache Flink, Apache Beam, Dataflow, Delta Lake
    Apache Iceberg|!Iceberg, !Parquet, !Avro, Great Expectations, Collibra, Alation, !Amplitude
    Mixpanel, !Segment, !Heap, Pendo, FullStory, Hotjar
    dashboards|dashboarding|dashboard development, data pipelines, Hex notebooks, Mode Analytics
    Sigma Computing, Redash, Tableau Prep, Tableau Server, SAP BW, SAP Analytics Cloud, OBIEE
    Dataiku, DataRobot, RapidMiner, EViews, statsmodels, Snowplow, Hightouch, Debezium
    Kafka Streams, Spark Streaming, MapReduce, Apache Hudi, Apache Druid, Cloudera, Vertica
    Greenplum, DataStage, Ab Initio, Pentaho, erwin, Unity Catalog, Microsoft Purview
    Palantir Foundry, Gurobi, CPLEX, window functions, common table expressions
  `,
  method: `
    data analysis|data analytics|analyzing data, data visualization, data modeling|data models
    dimensional modeling, data cleaning|data cleansing, data wrangling, data mining
    data engineering, data integration, data migration, data transformation, data ingestion
    data validation, data extraction, data processing, data mapping, data profiling
    data storytelling, ETL|extract transform load|ETL pipelines|ETL processes, ELT
    statistical analysis, statistical modeling|statistical models, quantitative analysis
    qualitative analysis, exploratory data analysis, predictive modeling|predictive models
    predictive analytics, regression analysis|?regression, linear regression, logistic regression
    hypothesis testing, A/B testing|A/B tests|split testing, multivariate testing, ?experimentation
    experimental design, causal inference, time series analysis|time series, cohort analysis
    funnel analysis, trend analysis, survival analysis, ad hoc analysis, ad hoc reporting
    product analytics, web analytics, web scraping, stream processing, batch processing
    change data capture, master data management|master data, metadata management
    Monte Carlo simulation, analytics engineering, data manipulation, data preparation
    data exploration, data enrichment, data reconciliation, data stewardship, data orchestration
    reverse ETL, report development, report automation, self-service analytics, advanced analytics
    business analytics, customer analytics, descriptive statistics, inferential statistics
    multivariate analysis, cluster analysis, factor analysis, conjoint analysis, ANOVA
    propensity modeling, churn analysis, retention analysis, text mining|text analytics
    mathematical modeling, statistical programming, ?sampling, incrementality testing
  `,
  domain: `
    statistics, Bayesian statistics|Bayesian methods, ?probability, econometrics
    operations research, business intelligence|BI|BI tools, data warehousing|data warehouses
    data lakes, data lakehouse, data marts, data architecture, data governance, data quality
    data integrity, data lineage, data catalog, big data, data science, star schema, OLAP
    semantic layer, data strategy, data products, data mesh, data vault, data contracts
    data platforms, data infrastructure, data observability, data dictionaries, !Kimball
    medallion architecture, unstructured data, streaming data|real-time data
    ?large datasets|?large data sets
  `,
  credential: `
    Tableau Desktop Specialist, Certified Analytics Professional
  `,
};
