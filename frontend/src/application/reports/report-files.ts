import type { Report } from '@road-inspect/domain';
import type { Session } from '../session/session';

export interface ReportFile {
  uri: string;
  name: string;
}

/** A report's PDF on the phone, downloaded once, under the name that a recipient will see. */
export async function localReportFile(
  { api, cacheFiles }: Session,
  { id, template, periodFrom, periodTo, fileUrl }: Report,
): Promise<ReportFile> {
  const folder = cacheFiles.folder(`report-${id}`, 'purgeable');
  const name = `${template.replaceAll('_', '-')}_${periodFrom}_${periodTo}.pdf`;
  if (fileUrl !== null && (await folder.uriOf(name)) === null)
    await folder.download(name, api.mediaUrl(fileUrl));
  const uri = await folder.uriOf(name);
  if (uri === null) throw new Error('The report has no file');
  return { uri, name };
}
