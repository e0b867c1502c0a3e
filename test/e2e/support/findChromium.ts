import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' }: Partial<Record<string, string>> = process.env;
  const candidatePaths = PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name))
  );
  const executablePath = CHROMIUM_PATH || candidatePaths.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return executablePath;
}
