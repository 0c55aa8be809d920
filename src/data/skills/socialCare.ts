import type { SkillField } from '@/types/keyword.types';

export const socialCare: SkillField = {
  tool: `
    HMIS, TherapyNotes, SimplePractice, CentralReach, PHQ-9, GAD-7, VB-MAPP
  `,
  method: `
    ?counseling, psychotherapy, individual therapy|individual counseling
    group therapy|group counseling, family therapy, couples therapy, play therapy, art therapy
    cognitive behavioral therapy|CBT, dialectical behavior therapy|DBT
    acceptance and commitment therapy, EMDR, motivational interviewing, solution-focused therapy
    applied behavior analysis|ABA|ABA therapy, discrete trial training
    functional behavior assessments|FBA, behavior intervention plans|behavior support plans
    positive behavior support, crisis intervention, suicide prevention, safety planning
    psychosocial assessments|biopsychosocial assessments, diagnostic assessments
    psychological testing, intake assessments, psychoeducation, harm reduction, relapse prevention
    medication-assisted treatment, peer support, social work, casework, caseload management
    service coordination, case notes|progress notes, ?advocacy, community outreach
    career counseling, job coaching, vocational rehabilitation, life skills training, youth work
    safeguarding, mandated reporting, grief counseling|bereavement support, mental status exams
    suicide risk assessment, clinical interviewing, neuropsychological testing, exposure therapy
    narrative therapy, psychodynamic therapy, family systems therapy, trauma-focused CBT|TF-CBT
    ?mindfulness, group facilitation, parent training, social skills training
    natural environment teaching, behavior modification, milieu therapy, crisis counseling
    addiction counseling, benefits counseling, housing navigation, street outreach, victim advocacy
    family support, family reunification, home studies, wraparound services, supported employment
    person-centered planning, service planning|individual service plans, eligibility determination
    community integration
  `,
  domain: `
    mental health, behavioral health
    substance abuse|substance use disorders|substance use|?addiction
    co-occurring disorders|dual diagnosis, trauma-informed care|~trauma-informed, DSM-5
    autism|autism spectrum disorder|ASD, ADHD, PTSD, eating disorders, developmental disabilities
    intellectual disabilities, learning disabilities, challenging behavior, child welfare
    child protection, foster care, domestic violence|domestic abuse, ?homelessness
    supportive housing, social services|human services, community resources, youth development
    Mental Capacity Act, Mental Health Act, NDIS, ?psychology, ?cultural competence
    serious mental illness, ASAM criteria, Housing First, rapid rehousing, strengths-based approach
    recovery model, independent living skills, juvenile justice, at-risk youth, vulnerable adults
    refugee resettlement, public benefits, residential treatment, intensive outpatient|IOP
    deprivation of liberty safeguards|DoLS, Care Act, Children Act
  `,
  credential: `
    LCSW|Licensed Clinical Social Worker, LMSW, LICSW, MSW, LPC|Licensed Professional Counselor
    LPCC, LCPC, LMHC, LMFT, CADC, CASAC, BCBA|Board Certified Behavior Analyst, BCaBA
    RBT|Registered Behavior Technician, Mental Health First Aid, CPI certification, BACP
  `,
};
