<resources>
    <color name="paper">#FFFFFF</color>
    <color name="brand">#A3123F</color>
    <color name="icon_ground">#8E0F37</color>
</resources>
