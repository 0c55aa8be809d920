import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/designTokens';

/** Padding scrolls with the text, so a margin keeps the text clear of the label and the outline. */
const SCROLLING_CONTENT = {
  maxHeight: 184,
  marginVertical: SPACING.sm,
  paddingTop: SPACING.sm,
  paddingBottom: SPACING.sm,
};

/** Values for the `contentStyle` of a multiline text field. */
export const textAreaStyles = StyleSheet.create({
  description: { ...SCROLLING_CONTENT, minHeight: 128 },
  note: { ...SCROLLING_CONTENT, minHeight: 96 },
});
