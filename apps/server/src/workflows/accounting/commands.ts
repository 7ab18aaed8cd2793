import type { Command } from 'commander';

export function registerAccountingCommands(_program: Command): void {}
