<resources>
    <color name="background">#161719</color>
    <color name="accent">#4DB882</color>
</resources>
