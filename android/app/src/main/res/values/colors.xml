<!-- Made by npm run icons. -->
<resources>
    <color name="app_background">#FBFAF8</color>
    <color name="app_primary">#0B4F5C</color>
    <color name="icon_background">#0B4F5C</color>
</resources>
