import { FieldFrame } from '../../records/form/FieldFrame';
import { formatInterval, INTERVAL_LABELS } from '../../records/keepInTouch';
import { Card } from '../../ui/Card';
import { MenuRow } from '../../ui/SettingRows';

const OFFERED_INTERVALS = [null, ...INTERVAL_LABELS.keys()];

function getLabel(dayCount: number | null): string {
  return dayCount === null ? 'Off' : formatInterval(dayCount);
}

export function KeepInTouchInput() {
  return (
    <Card>
      <FieldFrame<number> path="followUpIntervalDays">
        {({ value, setValue }) => (
          <MenuRow
            title="Keep in touch"
            value={getLabel(value)}
            items={OFFERED_INTERVALS.map((dayCount) => ({
              label: getLabel(dayCount),
              isSelected: dayCount === value,
              onSelect: () => setValue(dayCount),
            }))}
            hasSeparator={false}
          />
        )}
      </FieldFrame>
    </Card>
  );
}
