import type { Routes } from '../deps';

export const exportRoutes: Routes = async () => {};
