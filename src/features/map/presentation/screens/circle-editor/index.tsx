import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { EditorForm } from './_editor-form';
import { useEditorSubject } from './_use-editor-subject';

export function CircleEditor(): ReactNode {
  const subject = useEditorSubject();
  if (!subject) return <Redirect href="/" />;
  return <EditorForm subject={subject} />;
}
