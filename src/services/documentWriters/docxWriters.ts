// One module to import dynamically, so that the web build has one chunk for both writers.
export { createCoverLetterDocx } from './createCoverLetterDocx';
export { createResumeDocx } from './createResumeDocx';
