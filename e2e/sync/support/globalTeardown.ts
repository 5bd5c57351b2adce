import { rmSync } from 'node:fs';
import path from 'node:path';

import { getExecutablePath } from './executablePath';

export default function deleteServerFiles(): void {
  rmSync(path.dirname(getExecutablePath()), { recursive: true });
}
