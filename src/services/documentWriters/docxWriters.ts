// One module to import dynamically, so that the web build has one chunk for `docx`.
export { createTableDocx } from '../tableWriters/createTableDocx';
export { createCoverLetterDocx } from './createCoverLetterDocx';
export { createResumeDocx } from './createResumeDocx';
