<resources>
    <color name="app_background">#12100E</color>
    <color name="app_primary_text">#FFA566</color>
</resources>
