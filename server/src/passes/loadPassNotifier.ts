import {resolve} from 'node:path';
import {pathToFileURL} from 'node:url';
import {SetupError} from '../config/SetupError';
import {PROJECT_ROOT} from '../environment';
import type {PassNotifierFactory} from './PassNotifier';

export function loadPassNotifier(modulePath: string): PassNotifierFactory {
  const file = resolve(PROJECT_ROOT, modulePath);
  return async context => {
    try {
      const {default: create} = await import(pathToFileURL(file).href);
      const notifier = typeof create === 'function' && (await create(context));
      if (
        typeof notifier?.updatePass !== 'function' ||
        typeof notifier.notify !== 'function'
      ) {
        throw new Error(
          'its default export must be a function that returns {updatePass, notify}',
        );
      }
      return notifier;
    } catch (error) {
      throw new SetupError(`Cannot use PASS_NOTIFIER_MODULE ${file}`, error);
    }
  };
}
