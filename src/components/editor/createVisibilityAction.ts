import type { MenuAction } from '@/components/common';

export function createVisibilityAction(
  isHidden: boolean,
  setHidden: (isHidden: boolean) => void,
): MenuAction {
  return {
    label: isHidden ? 'Show on resume' : 'Hide from resume',
    icon: isHidden ? 'eye-outline' : 'eye-off-outline',
    onPress: () => setHidden(!isHidden),
  };
}
