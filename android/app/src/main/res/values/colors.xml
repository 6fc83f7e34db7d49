<resources>
    <color name="bootsplash_background">#1252C4</color>
    <color name="primary">#1252C4</color>
    <color name="surface">#FFFFFF</color>
</resources>
