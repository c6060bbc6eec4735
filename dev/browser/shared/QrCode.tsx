import {create} from 'qrcode';
import {memo} from 'react';

const QUIET_ZONE = 3;

export const QrCode = memo(({payload}: {payload: string}) => {
  const {size, data} = create(payload).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const side = size + 2 * QUIET_ZONE;
  return (
    <svg
      className="qr"
      aria-hidden
      viewBox={`0 0 ${side} ${side}`}
      shapeRendering="crispEdges">
      <rect width={side} height={side} fill="#fff" />
      <path
        d={squares.join('')}
        transform={`translate(${QUIET_ZONE} ${QUIET_ZONE})`}
      />
    </svg>
  );
});
