import type { TestProject } from 'vitest/node';
import { startScratchPostgres } from '../../../scripts/lib/scratch-postgres';

export default function setUp(project: TestProject) {
  const postgres = startScratchPostgres(['fsync=off']);
  project.provide('postgresUrl', postgres.url);
  return () => postgres.stop();
}
