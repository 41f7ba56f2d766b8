// A phone has every screen installed.
export { StaffApp } from './staff-bundle';
