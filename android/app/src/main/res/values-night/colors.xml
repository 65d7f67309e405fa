<!-- Made by npm run icons. -->
<resources>
    <color name="app_background">#101415</color>
    <color name="app_primary">#7FD1DE</color>
</resources>
