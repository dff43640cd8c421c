import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { loadEditorSession } from '../database/editorSession';
import type { EditorTarget } from '../domain/editorSession';
import { useDatabase } from './DatabaseContext';

/** Reads the session once for each mount, so that sync or a finished draft replaces no input. */
export function useEditorSession(target: EditorTarget) {
  const database = useDatabase();
  return useQuery({
    queryKey: ['editorSession', useId(), target],
    queryFn: () => loadEditorSession(database, target),
    staleTime: 'static',
    gcTime: 0,
  });
}
