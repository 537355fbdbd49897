import type { MenuProps } from '../services/controls';
import { useServices } from '../services/ServicesContext';

/** A native pull-down menu. `children` is the trigger's appearance. */
export function Menu(props: MenuProps) {
  const { controls } = useServices();
  return <controls.Menu {...props} />;
}
