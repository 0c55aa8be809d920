import { createWordSet } from '@/utils/createWordSet';

/** English function words, in lower case and without apostrophes. */
export const STOP_WORDS = createWordSet(`
  a about above across after again against all along also although always am among an and another
  any are around as at be because been before behind being below between beyond both but by can
  cannot could did do does doing dont down during each eg either else especially etc even ever every
  few for from further had has have having he her here hers him his how however i ie if im in
  including into is it its itself ive just least less like many may me might more most much must my
  neither no nor not now of off often on once one only onto or other others otherwise our ours out
  over own per rather same several shall she should since so some such than that the their theirs
  them themselves then there these they this those though through throughout to together too toward
  towards under unless until up upon us very via was we were weve what whatever when where whether
  which while whilst who whom whose why will with within without would yet you youd youll your youre
  yours yourself youve
`);
