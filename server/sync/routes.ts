import type { Routes } from '../deps';

export const syncRoutes: Routes = async () => {};
