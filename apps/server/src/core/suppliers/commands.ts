import type { Command } from 'commander';

export function registerSuppliersCommands(_program: Command): void {}
