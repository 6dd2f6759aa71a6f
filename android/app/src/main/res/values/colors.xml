<resources>
    <!-- The same values as src/theme/tokens.ts. -->
    <color name="background">#FFFFFF</color>
    <color name="accent">#14804F</color>

    <color name="icon_background">#F6EFE0</color>
    <color name="icon_foreground">#14804F</color>
</resources>
