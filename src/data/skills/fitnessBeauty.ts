import type { SkillField } from '@/types/keyword.types';

export const fitnessBeauty: SkillField = {
  tool: `
    Mindbody, Zenoti, Vagaro, Hudl, TRX, kettlebells
  `,
  method: `
    personal training, group fitness|group exercise, strength and conditioning, strength training
    functional training, HIIT, exercise prescription|exercise programming, fitness assessments
    corrective exercise, injury prevention, athletic training, sports coaching
    health coaching|wellness coaching, weight management, ?yoga, Pilates, Zumba
    swim instruction|swim lessons, lifeguarding, water rescue, membership sales
    massage therapy|?massage, deep tissue massage, Swedish massage, sports massage, reflexology
    aromatherapy, haircutting|haircuts, hair coloring, hairstyling|hair styling, balayage
    hair extensions, barbering, blowouts, manicures, pedicures, nail art, facials, waxing
    chemical peels, microdermabrasion, microneedling, dermaplaning, laser hair removal
    lash extensions, microblading, makeup application|makeup artistry, injectables
  `,
  domain: `
    exercise science|exercise physiology, sports nutrition, skin care, cosmetology, esthetics
  `,
  credential: `
    NASM, ACE certification, ACSM, NSCA, CSCS certification, Certified Personal Trainer, RYT 200|RYT
    lifeguard certification, Water Safety Instructor, cosmetology license, esthetician license
    barber license, Licensed Massage Therapist|LMT
  `,
};
