<!-- These repeat tokens of src/constants/colors.ts. -->
<resources>
    <color name="app_background">#FAF7F4</color>
    <color name="app_primary">#FF8A3C</color>
    <color name="app_primary_text">#AD4500</color>
</resources>
