#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../../package.json';

const program = new Command('road-inspect')
  .description('The Road Inspect server and its administration')
  .version(version);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
