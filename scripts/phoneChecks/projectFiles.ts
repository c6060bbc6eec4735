import {readFileSync, readdirSync} from 'node:fs';
import {basename, join} from 'node:path';

export const APP_ID = 'com.countermark.app';

export function readText(file: string): string {
  return readFileSync(file, 'utf8');
}

export function findFiles(folder: string, name: string): string[] {
  return readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(file => basename(file) === name)
    .map(file => join(folder, file));
}

export const app: {name: string; displayName: string} = JSON.parse(
  readText('app.json'),
);
