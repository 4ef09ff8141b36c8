import { startAppServer } from '@/dev/server/appServer';

export default startAppServer;
