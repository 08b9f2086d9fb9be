// A bridge that kills itself at the point that KILL_AT names.
import { startBridge } from '../src/index';

const { KILL_AT, VENDOR_URL, VENDOR_REFUSES_REUSED_IDS } = process.env;
const reach = (point) => point === KILL_AT && process.kill(process.pid, 'SIGKILL');
const ask = async (path) => (await fetch(VENDOR_URL + path)).json();

await startBridge('biller', {
  refusesReusedIds: VENDOR_REFUSES_REUSED_IDS === 'true',
  async placeOrder({ id }) {
    reach('before the vendor');
    const outcome = await ask(`/pay/${id}`);
    reach('after the vendor');
    return outcome;
  },
  async findOrder({ id }) {
    const outcome = await ask(`/find/${id}`);
    reach('after a query');
    return outcome;
  },
});
