import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll } from 'vitest';
import { defineFileStorageTests } from '../../../test/external-services/file-storage-cases.ts';
import { createDiskFileStorage } from './disk-file-storage.ts';

const directory = mkdtempSync(path.join(tmpdir(), 'brf-storage-'));
afterAll(() => rmSync(directory, { recursive: true }));

defineFileStorageTests(createDiskFileStorage(directory));
