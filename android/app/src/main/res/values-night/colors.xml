<resources>
    <color name="accent">#60A5FA</color>
    <color name="launch_background">#0F1E35</color>
    <color name="window_background">#0A0F1E</color>
</resources>
