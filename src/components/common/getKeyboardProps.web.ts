import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** The activation keys that react-native-web leaves out for each role. */
const ACTIVATION_KEYS: Partial<Record<Role, string>> = {
  checkbox: ' ',
  link: 'Enter',
  radio: ' ',
  switch: ' ',
  tab: ' ',
};
const FOCUS_OFFSETS: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function findGroupMember(control: HTMLElement, offset: number): HTMLElement | undefined {
  const group = control.closest('[role=radiogroup], [role=tablist]');
  if (!group) return undefined;
  const members = Array.from(group.querySelectorAll<HTMLElement>('[role=radio], [role=tab]'));
  return members.at((members.indexOf(control) + offset) % members.length);
}

/** Activates a control with its standard key, and moves among radios or tabs with the arrow keys. */
export function getKeyboardProps(role: Role): object {
  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const { key, repeat, target, currentTarget } = event;
    if (target !== currentTarget || event.altKey || event.metaKey) return;
    const offset = FOCUS_OFFSETS[key];
    const nextMember = offset === undefined ? undefined : findGroupMember(currentTarget, offset);
    if (!nextMember && key !== ACTIVATION_KEYS[role]) return;
    event.preventDefault();
    if (nextMember) nextMember.focus();
    else if (!repeat) currentTarget.click();
  }
  return role in ACTIVATION_KEYS ? { onKeyDown } : {};
}
