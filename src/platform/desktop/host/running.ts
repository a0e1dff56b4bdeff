import { askAdmission, tokenOf } from '../protocol';
import { publishedLink } from './redirect-file';

export interface Running {
  link: string;
  dataFolder: string;
  /** Whether it is the host of an earlier launch. */
  wasRunning: boolean;
}

export async function findRunning(dataFolder: string): Promise<Running | undefined> {
  const link = await publishedLink(dataFolder);
  const answers = link && (await askAdmission(link, tokenOf(link) ?? '')) === 'admitted';
  return answers ? { link, dataFolder, wasRunning: true } : undefined;
}
