import type {Table} from '../../domain/import/layout';
import {restoreTextLines} from '../../domain/import/tableSources';
import {useParseSpreadsheet} from '../../queries/spreadsheets';
import type {PickedFile} from '../../services/files';

export interface ImportSource {
  table: Table;
  /** Absent for pasted text. */
  file?: PickedFile;
  sheetName?: string;
  sheetNames?: readonly string[];
}

/** Returns a function that has the server read a file, or one sheet of it. */
export function useFileReader(eventId: string) {
  const {mutateAsync: parseFile} = useParseSpreadsheet(eventId);
  return async function readFile(
    file: PickedFile,
    sheetName?: string,
  ): Promise<ImportSource> {
    const {rows, sheet_name, sheet_names} = await parseFile({file, sheetName});
    return {
      table: sheet_name ? rows : restoreTextLines(rows),
      file,
      sheetName: sheet_name,
      sheetNames: sheet_names,
    };
  };
}
