import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output');
export const CONTENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'content');
export const ADMIN_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'admin/dist');
export const SERVER_MANIFEST_PATH = path.join(ROOT_DIRECTORY, 'server/Cargo.toml');
