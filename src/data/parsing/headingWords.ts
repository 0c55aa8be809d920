import type { SectionType } from '@/types/resume.types';

export type HeadingType = SectionType | 'summary' | 'contact';

/** Whole headings whose type differs from the type of their words, and headings in other languages. */
export const HEADING_PHRASES: Record<HeadingType, string> = {
  summary:
    'about me, who i am, what i bring, what i offer, research interests, summary of qualifications, qualifications summary, qualification summary, highlights of qualifications, qualifications profile, career goal, career goals, professional background summary, profil, perfil, resumen, perfil profesional, über mich, kurzprofil, à propos, sobre mí, profilo, profiel, objetivo',
  contact:
    'personal details, personal information, personal info, personal data, get in touch, online presence, social media, find me online, on the web, profiles, social profiles, details, info, kontakt, contacto, coordonnées, contato, contatti, persönliche daten, datos personales',
  experience:
    'work, where i’ve worked, current post, previous posts, posts held, current role, past roles, jobs, work history, job history, career history, career, earlier career, early career, previous roles, other roles, professional history, professional background, career background, military service, recent roles, work placements, clinical rotations, clinical placements, berufserfahrung, beruflicher werdegang, praxiserfahrung, expérience professionnelle, expériences professionnelles, expériences, experiencia, experiencia laboral, experiencia profesional, experiência profissional, esperienza, esperienza professionale, esperienza lavorativa, esperienze lavorative, werkervaring',
  education:
    'qualifications, qualification, academic qualification, academic qualifications, academic background, academic history, academic record, academic details, academic credentials, academic profile, educational background, educational qualifications, educational qualification, educational history, educational details, ausbildung, bildung, bildungsweg, studium, formation, formations, formación, formación académica, formação, formação acadêmica, istruzione, formazione, istruzione e formazione, opleiding, opleidingen, educación',
  projects:
    'open source, selected work, selected works, projekte, projets, proyectos, projetos, progetti, projecten',
  certifications:
    'professional development, continuing education, professional qualifications, zertifikate, weiterbildung, certificaciones, certificações, certificazioni, certificaten',
  awards: 'auszeichnungen, premios, prix',
  volunteering:
    'community, community service, community involvement, community engagement, community work, community experience, community outreach, ehrenamt, bénévolat, voluntariado, volontariato',
  publications: 'publikationen, publicaciones, pubblicazioni',
  skills:
    'programming languages, programming, computer languages, tech stack, technology stack, technical stack, technical summary, skills summary, skill summary, summary of skills, technical profile, core qualifications, key qualifications, skill highlights, kenntnisse, fähigkeiten, kompetenzen, compétences, habilidades, competencias, aptitudes, competenze, vaardigheden',
  languages:
    'language skills, language proficiency, languages known, sprachen, sprachkenntnisse, langues, idiomas, lingue, talen',
  custom:
    'additional, other, additional information, other information, further information, relevant coursework, teaching, research, service, professional service, academic service, board service, leadership, hobbys, interessen, intereses, loisirs, centres d intérêt',
};

/** The nouns that give a heading its type. */
export const HEADING_NOUNS: Record<HeadingType, string> = {
  summary:
    'summary profile objective objectives about overview statement introduction bio synopsis',
  contact: 'contact contacts links socials websites',
  experience: 'experience experiences employment appointments positions internships internship',
  education: 'education academics degrees schooling studies',
  projects: 'projects project portfolio',
  certifications:
    'certifications certification certificates certificate licenses licences license licence licensure credentials accreditations registrations registration courses training trainings admissions',
  awards:
    'awards award honors honours achievements accomplishments recognition recognitions scholarships distinctions prizes fellowships',
  volunteering: 'volunteering volunteer voluntary volunteerism',
  publications: 'publications publication papers proceedings articles books',
  skills:
    'skills skill skillset competencies competences expertise technologies proficiencies strengths tools software abilities capabilities toolbox specialties specialities',
  languages: 'languages language',
  custom:
    'interests hobbies reference references referees activities extracurricular extracurriculars memberships affiliations associations organizations organisations talks presentations conferences patents grants funding coursework exhibitions involvement declaration miscellaneous speaking workshops responsibility passions',
};

/** Words that may accompany a heading noun without changing the type. */
export const HEADING_MODIFIERS = `
  and of my the in me professional work working relevant related additional other selected select key
  core technical tech personal academic career recent previous prior earlier early industry industrial
  research teaching leadership clinical executive history background information info details areas
  area soft hard computer it digital spoken foreign notable major side independent university college
  school campus community practical job set highlights top main general special featured invited
  peer reviewed refereed journal conference open source military management transferable
  interpersonal development service services continued cont contd programs frameworks platforms
  knowledge qualifications contributions held curricular extra co public engagements board bar
  current past attended completed tickets
`;
