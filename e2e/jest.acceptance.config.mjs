import { dirname } from 'node:path';
import config from '../jest.config.js';

const rootDir = dirname(import.meta.dirname);

export default {
  ...config,
  rootDir,
  verbose: true,
  projects: config.projects.map((project) => ({
    ...project,
    rootDir,
    roots: ['<rootDir>/e2e/acceptance'],
  })),
};
