import { Easing } from 'react-native';

import { EASING_CURVE } from '@/constants/designTokens';

export const applyStandardEasing = Easing.bezier(...EASING_CURVE);
