import { BODY, gasBand, HEIGHT, OUTLINE, WIDTH } from '../src/components/records/cylinderShape';

/** The cylinder in the middle of a square. */
export interface Art {
  /** The cylinder's height, as a share of the square's side. */
  share: number;
  ground?: string;
  body?: string;
  gas: string;
  line: string;
  lineWidth: number;
}

const GAS = gasBand(0.7);

function frameOf({ share }: Art) {
  const side = Math.round(HEIGHT / share);
  return { side, left: (side - WIDTH) / 2, top: (side - HEIGHT) / 2 };
}

/** `corner` is the ground's radius, as a share of its side. */
export function svgOf(art: Art, corner = 0): string {
  const { side, left, top } = frameOf(art);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">
  <rect width="${side}" height="${side}" rx="${Math.round(side * corner)}" fill="${art.ground ?? 'none'}"/>
  <g transform="translate(${left} ${top})">
    <clipPath id="body"><path d="${BODY}"/></clipPath>
    <path d="${BODY}" fill="${art.body ?? 'none'}"/>
    <path d="${GAS}" fill="${art.gas}" clip-path="url(#body)"/>
    <path d="${OUTLINE}" fill="none" stroke="${art.line}" stroke-width="${art.lineWidth}" stroke-linecap="round"/>
  </g>
</svg>
`;
}

/** Without its ground, which Android draws as a layer of its own. */
export function vectorDrawableOf(art: Art, dp: number): string {
  const { side, left, top } = frameOf(art);
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${left}" android:translateY="${top}">
        <path android:pathData="${BODY}" android:fillColor="${art.body ?? '#00000000'}" />
        <group>
            <clip-path android:pathData="${BODY}" />
            <path android:pathData="${GAS}" android:fillColor="${art.gas}" />
        </group>
        <path android:pathData="${OUTLINE}"
            android:strokeColor="${art.line}" android:strokeWidth="${art.lineWidth}" android:strokeLineCap="round" />
    </group>
</vector>
`;
}
