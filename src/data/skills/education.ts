import type { SkillField } from '@/types/keyword.types';

export const education: SkillField = {
  tool: `
    learning management systems|LMS, !Canvas, !Blackboard, Moodle, Google Classroom, Schoology
    Brightspace|D2L, PowerSchool, Infinite Campus, !Skyward, !Seesaw, ClassDojo, Kahoot, Nearpod
    i-Ready, IXL, Turnitin, Ellucian Banner|!Banner, !Slate, Naviance
    SMART Boards|interactive whiteboards, student information systems
    educational technology|edtech|instructional technology, SCORM, Brightwheel, DIBELS, NWEA MAP
    Edpuzzle, Pear Deck, Quizlet, Desmos, Khan Academy, !Lexia, Amplify curriculum, Eureka Math
    Fundations, Teaching Strategies GOLD, !Procare, !SIMS, Arbor MIS, Ellucian Colleague
    Degree Works, Panopto, Vyond, xAPI, Chromebooks
  `,
  method: `
    ?teaching, classroom management, behavior management, lesson planning|lesson plans
    curriculum development|curriculum design, curriculum planning, ?curriculum, instructional design
    differentiated instruction|?differentiation, small group instruction, direct instruction
    data-driven instruction, literacy instruction, reading intervention, guided reading, phonics
    student assessment|?assessment, formative assessment, summative assessment, progress monitoring
    ?grading, standardized testing, project-based learning, inquiry-based learning
    play-based learning, blended learning, personalized learning, experiential learning
    online teaching|remote teaching, e-learning|online learning|distance learning, co-teaching
    tutoring, test preparation|test prep, instructional coaching, classroom observation
    academic advising, college counseling, school counseling, student recruitment
    enrollment management, parent communication, family engagement|parent engagement
    student engagement, pastoral care, restorative practices|restorative justice
    culturally responsive teaching, course development|course design, lecturing
    childcare|child care, infant care, diapering, potty training, student supervision
    instructional strategies, unit planning, backward design, standards-based grading
    assessment design, whole-class teaching, one-on-one instruction, math intervention
    writing instruction, sheltered instruction|SIOP, cooperative learning, hands-on learning
    flipped classroom, hybrid teaching, curriculum mapping, curriculum alignment
    instructional leadership, teacher training, teacher evaluation, school administration
    school improvement, parent-teacher conferences, student discipline, student support
    student retention, student success, academic support, career advising, admissions counseling
    transcript evaluation, degree audits, thesis supervision, exam invigilation|proctoring
    developmental screening, activity planning, circle time, academic research
  `,
  domain: `
    special education|special needs|SPED|special educational needs|!SEN|!SEND
    IEPs|individualized education programs|individualized education plans, 504 plans, EHCPs, !IDEA
    early childhood education|early childhood|early years|ECE
    elementary education|primary education, secondary education, ?higher education, adult education
    K-12, ?preschool|pre-K, ?kindergarten, child development, early intervention
    social-emotional learning|SEL, English as a second language|ESL|ESOL|EAL
    English language learners|ELL|English learners, bilingual education, gifted education
    English language arts|ELA, ?mathematics|?math, algebra, ?geometry, calculus, social studies
    physical education, !STEM, ?literacy, ?numeracy, Common Core|Common Core State Standards, NGSS
    ?state standards, National Curriculum, EYFS, Key Stage 1|KS1, Key Stage 2|KS2, Key Stage 3|KS3
    Key Stage 4|KS4, International Baccalaureate|IB, Advanced Placement, Montessori, Reggio Emilia
    Orton-Gillingham, science of reading, MTSS, RTI|!Response to Intervention, PBIS
    Universal Design for Learning|UDL, pedagogy, FERPA, Title IX, Ofsted, NAEYC, Head Start
    financial aid, student affairs, ?accreditation, career and technical education|CTE
    Creative Curriculum, developmentally appropriate practice, age-appropriate activities
    emergent curriculum, inclusive education, ?middle school, dual language, balanced literacy
    structured literacy, phonemic awareness, reading comprehension, dyslexia, Bloom's taxonomy
    learning outcomes, learning objectives, ?rubrics, professional learning communities
    Responsive Classroom, Conscious Discipline, Danielson Framework, TEKS, WIDA, Title I, Title IV
    FAFSA, Clery Act, IGCSE, IELTS, TOEFL, Key Stage 5|KS5, residence life, study abroad
    after-school programs, childcare licensing, music education, art education, vocational education
    schemes of work, ?science, ?reading instruction, ?urban education
  `,
  credential: `
    teaching license|teaching certificate|teaching certification|teaching credential|teacher certification|teacher license
    QTS|Qualified Teacher Status, PGCE, TEFL, TESOL, CELTA, Child Development Associate|CDA, !Praxis
    special education certification, ESL endorsement, substitute teaching permit
    principal certification, National Board Certification, paediatric first aid, CACHE Level 3
    Early Childhood Educator registration|!RECE
  `,
};
