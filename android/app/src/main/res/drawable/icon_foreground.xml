<!-- Made by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="213" android:viewportHeight="213">
    <group android:translateX="76.5" android:translateY="56.5">
        <path android:pathData="M20 19h20a17 17 0 0 1 17 17v46a15 15 0 0 1-15 15h-24a15 15 0 0 1-15-15v-46a17 17 0 0 1 17-17z" android:fillColor="#00000000" />
        <group>
            <clip-path android:pathData="M20 19h20a17 17 0 0 1 17 17v46a15 15 0 0 1-15 15h-24a15 15 0 0 1-15-15v-46a17 17 0 0 1 17-17z" />
            <path android:pathData="M0 42.400000000000006H60V97H0z" android:fillColor="#E58FA8" />
        </group>
        <path android:pathData="M20 19h20a17 17 0 0 1 17 17v46a15 15 0 0 1-15 15h-24a15 15 0 0 1-15-15v-46a17 17 0 0 1 17-17zM16 19v-11a5 5 0 0 1 5-5h18a5 5 0 0 1 5 5v11M25 11h10M30 11v8"
            android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round" />
    </group>
</vector>
