export const educationScienceRoles = `
Teacher: lesson planning, classroom management, differentiated instruction, curriculum development, student assessment, parent communication, educational technology, IEPs
Elementary Teacher|Elementary School Teacher|Primary Teacher|Primary School Teacher: lesson planning, classroom management, phonics, guided reading, differentiated instruction, formative assessment, parent communication, social-emotional learning
Math Teacher|Maths Teacher|Mathematics Teacher: algebra, geometry, lesson planning, classroom management, differentiated instruction, formative assessment, test preparation, curriculum development
Science Teacher: biology, chemistry, laboratory safety, inquiry-based learning, lesson planning, classroom management, student assessment, STEM
English Teacher: writing instruction, reading comprehension, lesson planning, classroom management, differentiated instruction, student assessment, curriculum development, literacy
Special Education Teacher|SEN Teacher: special education, IEPs, differentiated instruction, behavior intervention plans, progress monitoring, assistive technology, co-teaching, parent communication
ESL Teacher|EFL Teacher|Language Teacher: ESL, TEFL, lesson planning, student assessment, classroom management, differentiated instruction, online teaching, curriculum development
Preschool Teacher|Early Childhood Educator|Nursery Practitioner|Childcare Worker: early childhood education, child development, play-based learning, lesson planning, classroom management, parent communication, first aid, CPR
Teaching Assistant|Teacher Assistant|Paraprofessional|Teacher Aide: small group instruction, behavior management, student supervision, special education, one-on-one instruction, phonics, safeguarding, record keeping
Tutor: tutoring, lesson planning, test preparation, student assessment, progress monitoring, online teaching, personalized learning, parent communication
Nanny|Babysitter|Au Pair: childcare, infant care, child development, meal preparation, activity planning, first aid, CPR, light housekeeping
School Principal|Head Teacher|Assistant Principal: instructional leadership, school improvement, teacher evaluation, budget management, student discipline, family engagement, staff development, data analysis
School Counselor|Guidance Counselor: school counseling, college counseling, crisis intervention, social-emotional learning, 504 plans, group counseling, academic advising, parent communication
Professor|Lecturer: teaching, course development, academic research, grant writing, thesis supervision, peer review, student assessment, scientific writing
Academic Advisor|Admissions Counselor: academic advising, student retention, degree audits, FERPA, student information systems, student recruitment, financial aid, CRM
Instructional Designer: instructional design, ADDIE, e-learning, Articulate Storyline, learning management systems, storyboarding, needs assessment, adult learning
Librarian|Library Assistant: cataloging, reference services, collection development, information literacy, interlibrary loan, community outreach, research, customer service
Archivist|Curator: collections management, cataloging, archiving, digitization, exhibition planning, research, records management, grant writing
Research Assistant|Research Associate: literature reviews, data collection, data analysis, statistical analysis, scientific writing, research design, SPSS, Excel
Research Scientist|Scientist|Postdoctoral Researcher: experimental design, data analysis, scientific writing, statistical analysis, literature reviews, grant writing, method development, Python
Laboratory Technician|Lab Technician|Lab Assistant: sample preparation, pipetting, laboratory safety, calibration, quality control, LIMS, SOPs, data entry
Chemist: HPLC, gas chromatography, mass spectrometry, method development, method validation, wet chemistry, GMP, spectroscopy
Molecular Biologist|Biologist: PCR, cell culture, Western blotting, flow cytometry, ELISA, molecular cloning, microscopy, experimental design
Microbiologist: microbiology, aseptic technique, microbial testing, environmental monitoring, PCR, media preparation, microscopy, GMP
Bioinformatician|Computational Biologist: bioinformatics, Python, R, next-generation sequencing, RNA-seq, genomics, Linux, statistics
Food Scientist|Food Technologist: food science, product development, formulation development, sensory evaluation, HACCP, food safety, scale-up, quality control
Clinical Research Coordinator: clinical trials, Good Clinical Practice, informed consent, patient recruitment, IRB, electronic data capture, adverse event reporting, case report forms
Clinical Research Associate: clinical monitoring, Good Clinical Practice, source data verification, site initiation, CTMS, eTMF, query resolution, clinical trials
Regulatory Affairs Specialist|Regulatory Affairs Manager: regulatory submissions, FDA regulations, 510(k), EU MDR, ISO 13485, labeling, technical writing, post-market surveillance
Environmental Scientist|Environmental Consultant|Ecologist: environmental compliance, environmental site assessments, soil sampling, water sampling, GIS, permitting, report writing, fieldwork
Geologist: geology, geological mapping, core logging, GIS, fieldwork, soil sampling, hydrogeology, report writing
Sustainability Manager|ESG Analyst: sustainability reporting, carbon accounting, GHG Protocol, ESG, life cycle assessment, stakeholder engagement, data analysis, decarbonization
GIS Analyst|GIS Technician: ArcGIS, QGIS, spatial analysis, cartography, remote sensing, Python, SQL, GPS
`;
