import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { SKILL_FORMS } from '@/data/entryForms';
import { formatFieldPath } from '@/domain/editing/fieldPath';
import { findCompletedSkillText, parseSkillInput } from '@/domain/editing/parseSkillInput';
import { addSkills } from '@/domain/editing/skillEdits';
import { joinList } from '@/domain/writing/formatText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices, useStoreActions } from '@/hooks/useStores';
import type { SkillSectionType } from '@/types/resume.types';

import { EditorTextField } from '../fields/EditorTextField';
import { useEditor } from '../scope/useEditor';

/** Adds what is typed on Enter, on a comma, on a paste of a list and when the user leaves the field. */
export function SkillInput({
  sectionId,
  sectionType,
}: {
  sectionId: string;
  sectionType: SkillSectionType;
}): ReactElement {
  const { editResume, updateView } = useEditor();
  const { createId, device } = useServices();
  const { flushChanges } = useStoreActions('recordStore');
  const [text, setText] = useState('');
  const [duplicateNames, setDuplicateNames] = useState<string[]>([]);
  const duplicateMessage =
    duplicateNames.length > 0 ? `Already listed: ${joinList(duplicateNames)}` : undefined;
  useAnnouncement(duplicateMessage);

  function submitText(submittedText: string): void {
    setText('');
    const skills = parseSkillInput(submittedText, sectionType).map((skill) => ({
      ...skill,
      id: createId(),
    }));
    if (skills.length === 0) return setDuplicateNames([]);
    let duplicates: string[] = [];
    editResume((draft) => {
      duplicates = addSkills(draft, sectionId, skills);
    });
    setDuplicateNames(duplicates);
  }

  function handleChange(newText: string): void {
    if (duplicateNames.length > 0) setDuplicateNames([]);
    const completedText = findCompletedSkillText(text, newText);
    if (completedText === undefined) setText(newText);
    else submitText(completedText);
  }

  const hasUnsubmittedText = text !== '';
  useEffect(() => {
    if (!hasUnsubmittedText) return;
    updateView({ hasUnsubmittedText });
    return () => updateView({ hasUnsubmittedText: false });
  }, [hasUnsubmittedText, updateView]);

  const submitPendingText = useEffectEvent(() => submitText(text));
  useEffect(() => {
    const unsubscribe = device.subscribeToActivity((activity) => {
      if (activity !== 'background') return;
      submitPendingText();
      void flushChanges();
    });
    return () => {
      unsubscribe();
      submitPendingText();
    };
  }, [device, flushChanges]);

  return (
    <EditorTextField
      path={formatFieldPath({ kind: 'section', sectionId })}
      label={SKILL_FORMS[sectionType].addLabel}
      hint={duplicateMessage ?? 'Press Enter after each, or paste a list.'}
      value={text}
      // A single-line input would turn the line breaks of a pasted list into spaces.
      multiline
      numberOfLines={1}
      submitBehavior="submit"
      returnKeyType="done"
      autoCorrect={false}
      onChangeText={handleChange}
      onSubmitEditing={() => submitText(text)}
      onBlur={() => submitText(text)}
    />
  );
}
