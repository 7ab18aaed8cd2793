import type { Command } from 'commander';

export function registerConsumptionCommands(_program: Command): void {}
