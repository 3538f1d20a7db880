import type { Routes } from '../deps';

export const reminderRoutes: Routes = async () => {};
