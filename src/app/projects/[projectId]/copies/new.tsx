export { DuplicateProjectScreen as default } from '../../../../features/projects/duplicate-project-screen';
