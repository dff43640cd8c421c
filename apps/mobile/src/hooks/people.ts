import { getPerson, listPeople } from '../database/people';
import { useNotebookQuery } from './notebook';

export type { PersonDetail } from '../database/people';

/** The people with the most reviews. */
export function usePeople(limit: number) {
  return useNotebookQuery(['people', limit], (database) => listPeople(database, limit));
}

/** `data` is null once no review names the person. */
export function usePerson(personKey: string) {
  return useNotebookQuery(['person', personKey], (database) => getPerson(database, personKey));
}
